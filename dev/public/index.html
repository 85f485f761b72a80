<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <!-- The fonts that a phone build embeds. dev/metro.config.js copies them here. -->
    <style>
      @font-face {
        font-family: Nunito_500Medium;
        src: url("/fonts/Nunito_500Medium.ttf");
      }
      @font-face {
        font-family: Nunito_700Bold;
        src: url("/fonts/Nunito_700Bold.ttf");
      }
      @font-face {
        font-family: Nunito_900Black;
        src: url("/fonts/Nunito_900Black.ttf");
      }
      @font-face {
        font-family: icons;
        src: url("/fonts/icons.ttf");
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        color: #004080;
        background: #c1e0ec;
      }
      @media (prefers-color-scheme: dark) {
        body {
          color: #fff;
          background: #1a1a1a;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font: 24px Nunito_900Black">🌱 Loading</p>
    </div>
    <script>
      // Prepares the fonts and the locale data while the bundle is compiled on another thread.
      document.fonts.forEach((font) => font.load());
      new Intl.Collator();
      new Intl.NumberFormat(undefined, { style: "currency", currency: "USD" }).format(0);
    </script>
  </body>
</html>
