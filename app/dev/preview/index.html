<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sorrel preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body data-api-url="{{apiUrl}}">
    <div id="app"></div>
    <template id="wide-layout">
      <iframe title="Sorrel" src="/?framed"></iframe>
      <aside id="panel"></aside>
    </template>
    <script>
      if (window.innerWidth >= 800) {
        document.body.className = 'wide';
        document.body.replaceChildren(
          document.getElementById('wide-layout').content,
        );
      } else {
        const script = document.createElement('script');
        script.src = '{{bundleUrl}}';
        document.body.append(script);
      }
    </script>
  </body>
</html>
