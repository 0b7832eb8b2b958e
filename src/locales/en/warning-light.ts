export const warningLight = {
  submit: 'Identify light',
  guide: {
    title: 'Photograph the light',
    description: 'Park safely first. Get close, and include any message on the display.',
  },
  urgency: {
    stop_now: 'Stop now',
    workshop_soon: 'Workshop soon',
    information: 'Information',
  },
  urgencyAdvice: {
    stop_now: 'Pull over safely and switch off the engine.',
    workshop_soon: 'Drive with care and have it checked within days.',
    information: 'This light doesn’t usually signal a defect.',
  },
  nextSteps: 'Next steps',
  causes: 'Possible causes',
  disclaimer:
    'Identified and written by AI, which can be wrong. Your owner’s manual is binding. If in doubt about a red light, stop.',
  addMaintenance: 'Add to maintenance',
  maintenanceAdded: 'Added to maintenance',
};
