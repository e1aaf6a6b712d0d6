import { Button, ButtonRow } from '@/components/ui/button';
import { useStableHandler } from '@/hooks/use-stable-handler';
import type { Action } from '@/lib/catalog/types';

type OnAction = (action: Action) => void;

function ActionButton({
  action,
  isMain,
  onAction,
}: {
  action: Action;
  isMain?: boolean;
  onAction: OnAction;
}) {
  const onPress = useStableHandler(() => onAction(action));
  return <Button label={action.label} isMain={isMain} onPress={onPress} />;
}

/** With `leads`, the first action is the screen's main one. */
export function Actions({
  actions,
  onAction,
  leads,
}: {
  actions: Action[];
  onAction: OnAction;
  leads?: boolean;
}) {
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map((action, index) => (
        <ActionButton key={action.label} action={action} isMain={leads && index === 0} onAction={onAction} />
      ))}
    </ButtonRow>
  );
}
