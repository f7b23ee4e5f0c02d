alter table itinerary_items add column arrival_day_offset integer;
