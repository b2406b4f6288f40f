<!-- The tokens of the same names in src/theme/tokens.ts. -->
<resources>
    <color name="header">#007B8E</color>
    <color name="primary">#007B8E</color>
</resources>
