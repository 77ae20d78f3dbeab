import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import WriteStatusNote from '../shared/WriteStatusNote';
import { useBlockWrite } from './useBlockWrite';

type Props = Pick<
  ComponentProps<typeof WriteStatusNote>,
  'isFullBleed' | 'style'
> & {
  profileId: string;
};

/** Renders only while a block or unblock of `profileId` is unconfirmed or has failed. */
export default function BlockStatusNote({ profileId, ...noteProps }: Props) {
  const { t } = useTranslation();
  const write = useBlockWrite(profileId);

  return (
    <WriteStatusNote
      write={write}
      waitingMessage={t(
        write?.args.isBlocked
          ? 'safety.block.waiting'
          : 'safety.unblock.waiting',
      )}
      {...noteProps}
    />
  );
}
