<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Woolgather preview</title>
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./previewEntry.tsx"></script>
  </body>
</html>
