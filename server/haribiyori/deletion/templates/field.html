{% macro render_field(name, label, error_message, input_mode, autocomplete) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {# Not type="email" or "number": browsers refuse full-width input there. #}
    <input
      id="{{ name }}"
      name="{{ name }}"
      value="{{ form_values.get(name, '') }}"
      inputmode="{{ input_mode }}"
      autocomplete="{{ autocomplete }}"
      autocapitalize="none"
      spellcheck="false"
      required
      {% if name in invalid_fields %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
    {% if name in invalid_fields %}
      <p id="{{ name }}-error" class="error" role="alert">{{ error_message }}</p>
    {% endif %}
  </div>
{% endmacro %}
