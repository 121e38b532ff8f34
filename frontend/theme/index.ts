export { makeStyles, useColors, useScheme } from './styles';
export * from './tokens';
