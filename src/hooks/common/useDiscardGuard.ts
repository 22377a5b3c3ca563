import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Asks before leaving a form with changes. Returns a function that lifts the guard after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { system } = useServices();
  const isExitAllowed = useRef(false);

  async function confirmExit(): Promise<boolean> {
    return (
      isExitAllowed.current ||
      system.confirmAction({
        title: 'Discard your changes?',
        message: "They haven't been saved.",
        confirmLabel: 'Discard',
      })
    );
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmExit().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isExitAllowed.current = true;
  };
}
