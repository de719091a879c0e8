<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Endleaf</title>
    <link rel="icon" href="/preview/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #15131b;
        color: #f4f1ea;
        font-family: system-ui, Roboto, sans-serif;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Starting Endleaf. The first start compiles the app, which can take a minute or two.';
        margin: auto;
        padding: 24px;
        text-align: center;
        animation: reveal 0s 2s backwards;
      }
      @keyframes reveal {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
