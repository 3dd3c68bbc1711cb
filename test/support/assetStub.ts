/** Stands for the id that Metro gives an asset of a type that the Jest preset does not know. */
export default 1;
