import { render, screen } from '@testing-library/react-native';

import { VehicleDrawing } from './vehicle-drawing';

it.each(['coupe', 'estate', 'hatchback', 'sedan', 'suv', 'van'] as const)(
  'passes the shading offsets of the %s to the native view',
  (name) => {
    render(<VehicleDrawing name={name} paintColor="#b3202a" />);

    const shading = screen.UNSAFE_root.find(({ props }) => props.name?.endsWith('shading'));

    // The native prop alternates offsets and colors.
    const offsets = shading.props.gradient.filter((_: number, index: number) => index % 2 === 0);
    expect(offsets).toEqual([0, 0.5, 0.56, 1]);
  },
);
