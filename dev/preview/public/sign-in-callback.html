<!doctype html>
<title>Signing in</title>
<link rel="icon" href="data:," />
<script>
  opener.postMessage({ query: location.search });
</script>
