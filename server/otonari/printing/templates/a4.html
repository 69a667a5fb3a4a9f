<!DOCTYPE html>
<html lang="{% block language %}ja{% endblock %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=794">
  {# A web view loads the document from a string, so the policy cannot be a response header. #}
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>{% block title required %}{% endblock %}</title>
  <style>
    {% include "a4.css" %}
    {% block style %}{% endblock %}
  </style>
</head>
<body>
{% block content required %}{% endblock %}
</body>
</html>
