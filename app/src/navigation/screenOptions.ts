/** Every screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };
export const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
