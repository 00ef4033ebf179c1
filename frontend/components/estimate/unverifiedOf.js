/** The one unverified amount to show for a fee type: the newest charge, else the newest "None". */
export function unverifiedOf({ unverified }, type) {
  const reported = unverified.filter((amount) => amount.type === type);
  return reported.find((amount) => amount.value > 0) ?? reported[0];
}
