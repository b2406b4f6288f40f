<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ text.title }} | {{ text.app_name }}</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <nav>
        {% include "logo.svg" %}
        <strong>{{ text.app_name }}</strong>
        {% block language_link %}{% endblock %}
      </nav>
    </header>
    <main>
      {% if is_rate_limited %}
        <p class="banner" role="alert">{{ text.rate_limited }}</p>
      {% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
