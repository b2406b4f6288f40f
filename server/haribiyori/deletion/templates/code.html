{% extends "base.html" %}
{% from "field.html" import render_field with context %}

{% block content %}
  {% set email = form_values.get("email", "") %}
  <h1>{{ text.code_title }}</h1>
  <p>{{ text.code_message.format(email=email) }}</p>
  <form class="card" method="post" action="confirm-deletion?lang={{ locale }}">
    <input type="hidden" name="email" value="{{ email }}">
    {{ render_field("deletionCode", text.code_label, text.code_error, "numeric", "one-time-code") }}
    {# Asked only after a correct code, so that the form reveals nothing about the account. #}
    {% if "birthYear" in invalid_fields or "birthYear" in form_values %}
      {{ render_field("birthYear", text.birth_year_label, text.birth_year_error, "numeric", "bday-year") }}
    {% endif %}
    <button class="destructive">{{ text.confirm }}</button>
  </form>
  <a href="delete-account?lang={{ locale }}">{{ text.restart }}</a>
{% endblock %}
