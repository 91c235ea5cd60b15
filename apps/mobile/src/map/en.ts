export const map = {
  label: "Map",
  scale: "Scale: {{distance}}",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  place: "{{name}}, {{category}}",
  category: "Category",
  placeName: "Name",
  placeNameError: "Give it a name of 1 to 40 characters.",
  categories: {
    objective: "Objective",
    base: "Base",
    rally: "Rally",
    hazard: "Hazard",
    route: "Route",
    zone: "Zone",
  },
} as const;
