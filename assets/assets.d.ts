// Metro turns each of these files into an asset id.
declare module '*.ttf' {
  const id: number;
  export = id;
}
declare module '*.db' {
  const id: number;
  export = id;
}
declare module '*.mp3' {
  const id: number;
  export = id;
}
