<!doctype html>
<title>Stands in for the web build</title>
