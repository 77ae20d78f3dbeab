import { useState } from 'react';
import type { VerificationReview } from '../../api/schema.generated';
import { useGetReviewQuery } from '../../api/staffVerificationsApi';
import type { QueryResult } from '../shared/QueryView';

type ReviewSequence = {
  query: QueryResult<VerificationReview>;
  showReview(review: VerificationReview): void;
};

/** Fetches the first review. Each later one arrives with a decision, and is fetched only by `refetch`. */
export function useReviewSequence(firstSubmissionId: string): ReviewSequence {
  const [receivedReview, setReceivedReview] = useState<VerificationReview>();
  const [isSkipped, setIsSkipped] = useState(false);
  const result = useGetReviewQuery(receivedReview?.id ?? firstSubmissionId, {
    skip: isSkipped,
  });
  const query: QueryResult<VerificationReview> = {
    currentData: result.currentData ?? receivedReview,
    error: result.error,
    isFetching: result.isFetching,
    refetch: async () => (isSkipped ? setIsSkipped(false) : result.refetch()),
  };

  function showReview(review: VerificationReview) {
    setReceivedReview(review);
    setIsSkipped(true);
  }

  return { query, showReview };
}
