<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta content="width=device-width, initial-scale=1" name="viewport" />
    <title>Kerteriz</title>
  </head>
  <body>
    <div id="root"></div>
    <script src="./main.ts" type="module"></script>
  </body>
</html>
