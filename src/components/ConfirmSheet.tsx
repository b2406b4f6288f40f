import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';

type Props = SheetProps & {
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm(): void;
  isPending?: boolean;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  isPending,
  children,
  ...sheetProps
}: Props) {
  const buttons = (
    <>
      <Button
        variant="destructive"
        label={confirmLabel}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={dismissLabel}
        disabled={isPending}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
