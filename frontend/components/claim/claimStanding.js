/** A claim's status, or 'waiting' while a rejection still bars a new one. */
export const claimStanding = ({ status, reapplyAt }) =>
  status === 'rejected' && Date.parse(reapplyAt) > Date.now() ? 'waiting' : status;
