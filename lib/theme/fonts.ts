/** Each family's name is also its file's, in assets/fonts. */
export const FONTS = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', icons: 'Ionicons' };
