import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../routing/routes';

/** Nothing typed before signing in is kept on the phone, so going back asks first. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Sheet title="Leave this form?" onClose={() => setLeaving(undefined)}>
      <Text>What you typed will be lost.</Text>
      <Button title="Keep filling it in" onPress={() => setLeaving(undefined)} />
      <Button title="Leave" variant="danger" onPress={() => navigation.dispatch(leaving)} />
    </Sheet>
  );
}
