<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="preload" href="/export/contents" as="fetch" crossorigin />
    <link
      rel="preload"
      href="../../assets/fonts/Rubik-Regular.ttf"
      as="font"
      crossorigin />
    <link
      rel="preload"
      href="../../assets/fonts/Rubik-Medium.ttf"
      as="font"
      crossorigin />
    <link
      rel="preload"
      href="../../assets/fonts/Rubik-SemiBold.ttf"
      as="font"
      crossorigin />
    <title>Running Statistics</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
