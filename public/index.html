<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Scan a skincare barcode and learn whether staff have verified the product."
    />
    <meta name="theme-color" content="#faf7f5" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf7f5;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* A text field shows its focus on the box around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      :focus-visible {
        outline: 2px solid #8f5a5a;
        outline-offset: 1px;
      }
      /* Fills the page until the app's first frame, as the splash screen does on a phone. */
      #root:empty {
        background: url('/favicon.ico') center / 48px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Skincare Verify needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
