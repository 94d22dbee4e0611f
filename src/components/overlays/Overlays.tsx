import { type ReactElement, useEffect, useId } from 'react';
import { create } from 'zustand';

import { Dialog } from './Dialog';
import { useNotice } from './notices';
import { useQuestion } from './questions';
import { Toast } from './Toast';

const useModals = create<{ open: string[] }>(() => ({ open: [] }));

/**
 * The toast and the confirm dialog. The app and every modal hold one of these, and only the topmost
 * draws, because a modal covers all else and iOS presents one only from the last.
 */
export function Overlays({ inModal }: { inModal?: boolean }): ReactElement | null {
  const id = useId();
  const topmost = useModals(({ open }) => open.at(-1) === (inModal ? id : undefined));
  const { notice } = useNotice();
  const { question } = useQuestion();

  useEffect(() => {
    if (!inModal) return undefined;
    useModals.setState(({ open }) => ({ open: [...open, id] }));
    return () => useModals.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id, inModal]);

  if (!topmost) return null;
  return (
    <>
      {notice && <Toast notice={notice} />}
      {question && <Dialog question={question} />}
    </>
  );
}
