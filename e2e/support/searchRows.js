import { expect } from '@playwright/test';

import { HERE } from './api.js';

export const kmNorth = (km) => ({ lat: HERE.lat + km / 111.195, lng: HERE.lng });

export const row = (page, name) => page.getByRole('link', { name });

/** The names of the rows from top to bottom; a recycling list keeps them in any order. */
const listed = (page) =>
  page
    .getByRole('link')
    .evaluateAll((links) =>
      links
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((link) => link.ariaLabel.split('.')[0]),
    );

export const expectListed = (page, names) => expect.poll(() => listed(page)).toEqual(names);
