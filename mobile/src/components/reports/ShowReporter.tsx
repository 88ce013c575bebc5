import type { Reporter } from '@townbell/contract/reports';
import { useState, type ReactNode } from 'react';
import { useShowReporter } from '../../api/officers';
import { formatPhone } from '../../format/words';
import { CallButton } from '../CallButton';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { EyeIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** The name and phone are held here alone, and are gone once the report is closed. */
export function ShowReporter({ reportId }: { reportId: string }): ReactNode {
  const showReporter = useShowReporter(reportId);
  const [reporter, setReporter] = useState<Reporter>();

  if (reporter)
    return (
      <>
        <Facts
          facts={{
            Reporter: reporter.fullName,
            Phone: reporter.phone ? formatPhone(reporter.phone) : 'None on record',
          }}
        />
        {reporter.phone ? <CallButton phone={reporter.phone} /> : null}
      </>
    );
  return (
    <>
      <Button
        title="Show reporter"
        variant="outline"
        icon={EyeIcon}
        onPress={() => showReporter().then(setReporter)}
      />
      <Text variant="caption" className="text-center">
        The other officers will see that you asked.
      </Text>
    </>
  );
}
