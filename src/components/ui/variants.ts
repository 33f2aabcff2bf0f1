import { tva } from '@gluestack-ui/utils/nativewind-utils';

/** Class merging is off: it would take our text sizes for colours and drop them. */
export const variants: typeof tva = (options) => tva(options, { twMerge: false });
