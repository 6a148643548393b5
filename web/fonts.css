/* Each family holds one weight. Declaring it keeps the browser from synthesizing a bolder one. */

@font-face {
  font-display: swap;
  font-family: Montserrat-Regular;
  font-weight: 400;
  src: url('../src/assets/fonts/Montserrat-Regular.ttf') format('truetype');
}

@font-face {
  font-display: swap;
  font-family: Montserrat-Medium;
  font-weight: 500;
  src: url('../src/assets/fonts/Montserrat-Medium.ttf') format('truetype');
}

@font-face {
  font-display: swap;
  font-family: Montserrat-SemiBold;
  font-weight: 600;
  src: url('../src/assets/fonts/Montserrat-SemiBold.ttf') format('truetype');
}

@font-face {
  font-display: swap;
  font-family: Montserrat-Bold;
  font-weight: 700;
  src: url('../src/assets/fonts/Montserrat-Bold.ttf') format('truetype');
}
