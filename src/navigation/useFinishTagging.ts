import { CommonActions } from '@react-navigation/native';
import type { RootStackParams } from './types';
import { useAppNavigation } from './useAppNavigation';

const TAGGING_SCREENS: (keyof RootStackParams)[] = ['MarkPlant', 'IdentifyResult', 'ChoosePlant'];

/** Opens the plant in place of the tagging screens, so that Back skips the finished steps. */
export function useFinishTagging(): (plantId: string) => void {
  const navigation = useAppNavigation();
  return (plantId) =>
    navigation.dispatch((state) => {
      const keptRoutes = state.routes.filter(({ name }) => !TAGGING_SCREENS.includes(name));
      return CommonActions.reset({
        index: keptRoutes.length,
        routes: [...keptRoutes, { name: 'PlantDetail', params: { plantId } }],
      } as Parameters<typeof CommonActions.reset>[0]);
    });
}
