@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf');
}
