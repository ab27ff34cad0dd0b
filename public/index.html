<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The ground and brand colours of lib/theme.ts, for the moments before the script runs. */
      :root {
        --ground: #f4f5f3;
        --brand: #0b5563;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #0e161c;
          --brand: #7ccbd6;
        }
      }
      /* The map's credit, which is otherwise white in either theme. */
      #root .maplibregl-ctrl-attrib {
        background: var(--ground);
        color: var(--brand);
        font-size: 10px;
      }
      @media (prefers-color-scheme: dark) {
        #root .maplibregl-ctrl-attrib-button {
          filter: invert(1);
        }
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--ground);
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Forthway';
        margin: auto;
        font: bold 1.75rem system-ui;
        color: var(--brand);
      }
      :focus-visible {
        outline: 2px solid var(--brand);
        outline-offset: 1px;
      }
      h1:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Forthway needs JavaScript to plan journeys.</noscript>
    <div id="root"></div>
  </body>
</html>
