@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}
