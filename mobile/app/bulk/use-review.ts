import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BulkChoice } from '@/lib/bulk/plan';
import { selectMatching, setSelectionToReview, type Selection } from '@/store/bulk/selection';

export function useOpenReview(): (action: BulkChoice['type'], selection: Selection) => void {
  const navigation = useNavigation();
  return (action, selection) => {
    setSelectionToReview(selection);
    navigation.navigate('BulkAction', { action });
  };
}

/** Opens the review for giving all of one member's open cases to another. */
export function useMoveCasesOf(): UseMutationResult<Selection, Error, string> {
  const openReview = useOpenReview();
  return useMutation({
    mutationFn: (assignee: string) => selectMatching({ assignee }),
    onSuccess: (selection) => openReview('assign', selection),
  });
}
