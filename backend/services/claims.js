import { randomUUID } from 'node:crypto';
import { LIMITS, reapplyTimeOf } from '@fee-guide/rules';
import { claimsOn, findClaim, insertClaim, pageOfClaimsBy } from '../database/claims.js';
import { replaceOwnerFees } from '../database/ownerFees.js';
import { hoursColumns, toRestaurant, updateRestaurant } from '../database/restaurants.js';
import { conflict, forbidden } from '../errors.js';
import { toPage } from './paging.js';
import { recomputeRestaurant } from './recompute.js';
import { actAs, lockExistingRestaurant } from './transactions.js';

export const claimKey = (claim) => [claim.createdAt, claim.id];

export const claimListing = ({ db, now }, user, restaurantId, details) =>
  actAs(db, user, async (trx) => {
    const createdAt = now().toISOString();
    const restaurant = await lockExistingRestaurant(trx, restaurantId);
    if (restaurant.claimedBy) throw conflict('already_claimed', 'This listing is already claimed.');
    checkMayApply(await claimsOn(trx, restaurantId, user.id), createdAt);

    const id = randomUUID();
    await insertClaim(trx, { ...details, id, restaurantId, userId: user.id, createdAt });
    return findClaim(trx, id);
  });

function checkMayApply(earlierClaims, appliedAt) {
  if (earlierClaims.some((claim) => claim.status === 'pending')) {
    throw conflict('claim_pending', 'Your claim on this listing is waiting for a moderator.');
  }
  const reapplyAt = earlierClaims
    .map(reapplyTimeOf)
    .find((time) => time !== null && time > appliedAt);
  if (reapplyAt) {
    const message = `You may apply again ${LIMITS.reapplyDays} days after a rejection.`;
    throw conflict('claim_cooldown', message, { reapplyAt });
  }
}

export async function listOwnClaims({ db }, user, page) {
  const claims = await pageOfClaimsBy(db, user.id, page);
  return toPage(claims, page.limit, claimKey, (claim) => ({
    ...claim,
    reapplyAt: reapplyTimeOf(claim),
  }));
}

export const publishOwnerDetails = ({ db, now }, user, restaurantId, { fees, hours }) =>
  actAs(db, user, async (trx) => {
    const { claimedBy } = await lockExistingRestaurant(trx, restaurantId);
    if (claimedBy !== user.id) throw forbidden('Only the approved owner may publish details.');

    const instant = now();
    if (fees) await replaceOwnerFees(trx, restaurantId, fees, instant);
    if (hours)
      await updateRestaurant(trx, restaurantId, { ...hoursColumns(hours), hoursByOwner: 1 });
    const { row } = await recomputeRestaurant(trx, restaurantId, instant);
    return toRestaurant(row);
  });
