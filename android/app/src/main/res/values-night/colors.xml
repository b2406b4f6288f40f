<resources>
    <color name="header">#0B4A55</color>
    <color name="primary">#66D9E8</color>
</resources>
