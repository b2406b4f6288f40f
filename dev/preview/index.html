<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Haribiyori preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        margin: auto;
        border: 1px solid gray;
        border-radius: 24px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // The app lays itself out by the window's size, so a wide window gets a phone-sized frame.
      const isWideWindow = window.innerWidth > 600;
      const element = document.createElement(
        isWideWindow ? 'iframe' : 'script',
      );
      element.src = isWideWindow
        ? `/phone${location.search}`
        : '/dev/preview/index.bundle?platform=web';
      (isWideWindow ? document.getElementById('root') : document.body).append(
        element,
      );
    </script>
  </body>
</html>
