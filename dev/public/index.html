<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Polarglow</title>
    <style>
      html, body, #root { height: 100%; margin: 0; background: #07080b; }
      body { overflow: hidden; user-select: none; }
      #root { display: flex; }
      input { outline: none; }
      * { scrollbar-width: none; }
      /* NativeWind defines this class on phones only. */
      .pointer-events-box-none { pointer-events: none !important; }
      :where(.pointer-events-box-none) > * { pointer-events: auto; }
    </style>
  </head>
  <body>
    <!-- Expo CLI inserts the phone entry before the first closing body tag. This one keeps it inside a comment: </body> -->
    <div id="root"></div>
    <script defer src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=false&transform.engine=hermes&unstable_transformProfile=hermes-stable"></script>
  </body>
</html>
