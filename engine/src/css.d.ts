declare module '*.css' {
  const styleSheetText: string;
  export default styleSheetText;
}
