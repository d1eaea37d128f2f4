export * from './Button';
export * from './Icon';
export * from './Text';
export * from './Touchable';
