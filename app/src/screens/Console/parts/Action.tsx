import type { ComponentProps } from 'react';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { Failure } from '../../../components/Failure';
import { useChange } from './useConsole';

interface Props extends ComponentProps<typeof Button> {
  /** Asked first. */
  question?: string;
  run(): Promise<unknown>;
  onDone?(): void;
}

/** A button that works with the server, and shows a failure beside itself. */
export function Action({ question, run, onDone, ...button }: Props) {
  const change = useChange(run);
  async function start() {
    if (
      !question ||
      (await confirm({
        title: button.label,
        message: question,
        confirmLabel: button.label,
        destructive: true,
      }))
    ) {
      change.mutateAsync().then(
        () => onDone?.(),
        () => {},
      );
    }
  }
  return (
    <>
      <Button
        kind={question ? 'danger' : 'secondary'}
        {...button}
        busy={change.isPending}
        onPress={start}
      />
      <Failure error={change.error} />
    </>
  );
}
