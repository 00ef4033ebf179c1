export const restaurantHref = ({ id }) => `/restaurant/${id}`;

/** The form for a report that exists, or without an `id` for a new one. */
export const reportHref = ({ id, restaurant }) =>
  `${restaurantHref(restaurant)}/report${id ? `?reportId=${id}` : ''}`;
