<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #111214;
      }
      #root {
        display: flex;
        flex: 1;
      }

      /* The colours and sizes of ScreenHeader and LoadingSkeleton. */
      #placeholder {
        position: fixed;
        inset: 0;
        z-index: 1;
        background: #111214;
        color: #ecedee;
        font:
          600 17px/22px system-ui,
          sans-serif;
      }
      #placeholder > div {
        display: flex;
        gap: 12px;
        padding: 12px max(16px, 50% - 344px);
      }
      #placeholder > .header {
        height: 44px;
        align-items: center;
        border-bottom: 1px solid #2a2c2e;
        background: #1a1c1e;
      }
      #placeholder > .content {
        flex-direction: column;
        padding-top: 16px;
      }
      #placeholder .card {
        display: grid;
        gap: 12px;
        padding: 16px;
        border: 1px solid #2a2c2e;
        border-radius: 16px;
        background: #1a1c1e;
      }
      #placeholder .card div {
        border-radius: 12px;
        background: #2a2c2e;
      }
      @media (prefers-reduced-motion: no-preference) {
        #placeholder .card {
          animation: placeholder-pulse 800ms infinite alternate;
        }
      }
      @keyframes placeholder-pulse {
        to {
          opacity: 0.45;
        }
      }
    </style>
  </head>
  <body>
    <!-- Shown while the script downloads. hideSplashScreen removes it. -->
    <div id="placeholder">
      <div class="header">
        <svg width="40" height="40" aria-hidden="true" viewBox="0 0 96 96">
          <defs>
            <linearGradient id="placeholder-beam" x1="0" y1="0" x2="0" y2="1">
              <stop offset="0" stop-color="#FF8C00" stop-opacity=".6" />
              <stop offset="1" stop-color="#FF8C00" stop-opacity=".1" />
            </linearGradient>
          </defs>
          <path
            d="M31 33h34l23 52a5 5 0 0 1-4.600 7H12.600A5 5 0 0 1 8 85z"
            fill="url(#placeholder-beam)"
          />
          <path
            d="M45 5a3 3 0 0 1 6 0v5c10 1 17 8 18 17a2.500 2.500 0 0 1-2.500 3h-37a2.500 2.500 0 0 1-2.500-3c1-9 8-16 18-17z"
            fill="#FF8C00"
          />
          <path
            fill-rule="evenodd"
            fill="#ECEDEE"
            d="M39 52h18a6 6 0 0 1 5.600 4l3 8a6 6 0 0 1 3.400 5.400V83a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2v-3H35v3a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2V69.400a6 6 0 0 1 3.400-5.400l3-8a6 6 0 0 1 5.600-4zm-.8 5-2.400 6.500h24.400L57.800 57zM35 69a2.800 2.800 0 1 0 0 5.600 2.800 2.800 0 0 0 0-5.600zm26 0a2.800 2.800 0 1 0 0 5.600 2.800 2.800 0 0 0 0-5.600z"
          />
        </svg>
        Baylight
      </div>
      <div class="content">
        <noscript>Turn on JavaScript in your browser to see this page.</noscript>
        <div class="card" role="progressbar" aria-label="Loading Baylight">
          <div style="height: 136px"></div>
          <div style="width: 60%; height: 20px"></div>
          <div style="width: 45%; height: 10px"></div>
          <div style="height: 6px"></div>
        </div>
        <div class="card">
          <div style="width: 70%; height: 12px"></div>
          <div style="height: 12px"></div>
          <div style="width: 40%; height: 12px"></div>
        </div>
      </div>
    </div>
    <div id="root"></div>
  </body>
</html>
