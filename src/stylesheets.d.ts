// NativeWind compiles the stylesheet that App.tsx imports.
declare module '*.css';
