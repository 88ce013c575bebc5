import { DAYS_BETWEEN_MOVES } from '@townbell/contract/accounts';
import { NATION } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useChooseHomeUnit, useMe } from '../../api/accounts';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { Button } from '../../components/ui/Button';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { choiceLabel } from '../../components/units/labels';
import { UnitChooser } from '../../components/units/UnitChooser';
import { useUnitChoice } from '../../components/units/use-unit-choice';
import { useLeave } from '../../routing/routes';

/** The first pick after joining, and each later change from Profile. */
export function LocationPickerScreen(): ReactNode {
  const leave = useLeave();
  const { homeUnit } = useMe();
  const chooseHomeUnit = useChooseHomeUnit();
  const choice = useUnitChoice(NATION, 'pu', homeUnit?.code);
  const isNewUnit = choice.unit.level === 'pu' && choice.unit.id !== homeUnit?.id;
  const button = {
    title: isNewUnit ? `Save ${choiceLabel(choice.unit)}` : 'Save polling unit',
    disabled: !isNewUnit,
  };

  async function move(): Promise<void> {
    await chooseHomeUnit(choice.unit.id);
    leave();
  }

  const footer = homeUnit ? (
    <ConfirmButton
      {...button}
      variant="primary"
      question={`Change to ${choiceLabel(choice.unit)}?`}
      consequence={`You cannot change it again for ${DAYS_BETWEEN_MOVES} days.`}
      answer="Yes, change it"
      onPress={move}
    />
  ) : (
    <Button {...button} onPress={() => chooseHomeUnit(choice.unit.id)} />
  );

  return (
    <Screen title="Your polling unit" footer={footer}>
      <Body>
        <Text color="muted">This sets the tasks, events and rankings that you see.</Text>
        <UnitChooser choice={choice} byCode />
        {!homeUnit && <SignOutButton variant="quiet" />}
      </Body>
    </Screen>
  );
}
