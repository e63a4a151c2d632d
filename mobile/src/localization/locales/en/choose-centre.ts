export const chooseCentre = {} as const;
