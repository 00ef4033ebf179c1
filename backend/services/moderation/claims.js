import { decideClaims, findClaim, pageOfClaimsToModerate } from '../../database/claims.js';
import { deleteOwnerFees } from '../../database/ownerFees.js';
import { contradictedFees, staleClaimedIds, updateRestaurant } from '../../database/restaurants.js';
import { conflict, forbidden } from '../../errors.js';
import { claimKey } from '../claims.js';
import { toPage } from '../paging.js';
import { recomputeRestaurant, refreshStale } from '../recompute.js';
import { actAs, lockThroughRestaurant } from '../transactions.js';

const alreadyDecided = () => conflict('claim_decided', 'That claim has already been decided.');

export async function listClaims({ db, now }, { status, ...page }, moderator) {
  if (status === 'approved' || status === 'contradicted') {
    await refreshStale(db, await staleClaimedIds(db, now()), now());
  }
  const claims = await pageOfClaimsToModerate(db, status, page);
  return toPage(claims, page.limit, claimKey, (claim) => ({
    ...claim,
    own: claim.userId === moderator.id,
    contradictions: claim.status === 'approved' ? contradictedFees(claim.listingFees) : [],
  }));
}

export const approveClaim = (context, moderator, id) =>
  ruleOn(context, moderator, id, async (trx, { status, restaurantId, userId }, review) => {
    if (status !== 'pending') throw alreadyDecided();
    await decideClaims(trx, { id }, { ...review, status: 'approved' });
    await decideClaims(trx, { restaurantId, status: 'pending' }, { ...review, status: 'rejected' });
    await updateRestaurant(trx, restaurantId, { claimedBy: userId });
  });

/** Rejecting an approved claim revokes it. */
export const rejectClaim = (context, moderator, id) =>
  ruleOn(context, moderator, id, async (trx, { status, restaurantId }, review) => {
    if (status === 'rejected') throw alreadyDecided();
    await decideClaims(trx, { id }, { ...review, status: 'rejected' });
    if (status === 'approved') {
      await deleteOwnerFees(trx, restaurantId);
      await updateRestaurant(trx, restaurantId, { claimedBy: null });
    }
  });

const ruleOn = ({ db, now }, moderator, id, rule) =>
  actAs(db, moderator, async (trx) => {
    const [claim] = await lockThroughRestaurant(trx, 'claim', findClaim, id);
    if (claim.userId === moderator.id)
      throw forbidden('Nobody rules on their own claim.', 'own_claim');

    const instant = now();
    await rule(trx, claim, { reviewedBy: moderator.id, reviewedAt: instant.toISOString() });
    await recomputeRestaurant(trx, claim.restaurantId, instant);
    return findClaim(trx, id);
  });
