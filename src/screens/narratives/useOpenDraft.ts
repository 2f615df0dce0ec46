import { useNavigation } from '@react-navigation/native';

/** Returns to the Narrative screen, so that the stack holds one editor. */
export function useOpenDraft() {
  const navigation = useNavigation();
  return (draftId: string) =>
    navigation.navigate('Narrative', { draftId }, { pop: true });
}
