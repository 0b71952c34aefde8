import type { EventCard, Profile } from "@city-events/core";

export const ANA: Profile = {
  id: "00000000-0000-4000-8000-00000000000a",
  handle: "ana",
  display_name: "Ana",
  email: "ana@example.com",
  role: "user",
  points: 0,
  tier: 1,
  quiz_done: false,
  quiz_seen: true,
  created_at: "2027-03-01T00:00:00.000Z",
};

export const BEN: Profile = {
  ...ANA,
  id: "00000000-0000-4000-8000-00000000000b",
  handle: "ben",
  display_name: "Ben",
  email: "ben@example.com",
};

export const SALSA: EventCard = {
  type: "event",
  id: "00000000-0000-4000-8000-0000000000e1",
  title: "Salsa Class",
  starts_at: "2027-03-04T01:00:00.000Z",
  ends_at: null,
  venue: {
    id: "00000000-0000-4000-8000-0000000000f1",
    name: "Salt Cellar",
    neighborhood_id: null,
    neighborhood: null,
  },
  category: "dance",
  tags: ["salsa"],
  price_text: null,
  poster_url: null,
  is_hosted: false,
  is_sample: false,
  for_you: null,
  status: "live",
};
