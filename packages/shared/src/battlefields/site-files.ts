export const SITE_FILE_PROBLEMS = {
  site_file_too_large: "A site file is at most 10 MB, also when it is unpacked.",
  site_file_unknown: "That is not a KML, KMZ or GPX file.",
  site_file_damaged: "That file is cut off or damaged. Export it again.",
  site_file_only_links:
    "That file only links to another, and links are not followed. Export the places themselves.",
  site_file_too_slow: "That file took too long to read. Export a smaller part of it.",
} as const;

/** Why a part of a site file did not become a feature. */
export const SKIP_REASONS = [
  "address_without_coordinates",
  "no_coordinates",
  "invalid_coordinates",
  "too_few_points",
  "link_to_another_file",
  "picture",
  "hole",
  "too_many_features",
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
