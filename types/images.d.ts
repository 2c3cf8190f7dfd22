declare module '*.png' {
  const imageSource: import('react-native').ImageSourcePropType;
  export default imageSource;
}
