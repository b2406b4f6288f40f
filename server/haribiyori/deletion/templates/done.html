{% extends "base.html" %}

{% block content %}
  <div class="card result">
    {% include "logo.svg" %}
    <h1>{{ text.done_title }}</h1>
    <p>{{ text.done_message }}</p>
  </div>
{% endblock %}
