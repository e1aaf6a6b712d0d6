import { Button, ButtonRow } from '@/components/ui/button';
import type { Action } from '@/lib/catalog/types';

type Props = { actions: Action[]; onAction(action: Action): void; leads?: boolean };

export function Actions({ actions, onAction, leads }: Props) {
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          label={action.label}
          isMain={leads && index === 0}
          onPress={() => onAction(action)}
        />
      ))}
    </ButtonRow>
  );
}
