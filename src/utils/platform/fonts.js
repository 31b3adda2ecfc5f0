import { loadAsync } from 'expo-font';

export const loadFonts = () =>
  loadAsync({
    Hafs: require('../../../content/hafs.ttf'),
    Title: require('@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf'),
    Naskh: require('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
    Sans: require('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
    SansBold: require('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
    MaterialDesignIcons: require('../../../content/icons.ttf'),
  });
