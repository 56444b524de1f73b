<resources>
    <color name="page">#1A202C</color>
    <color name="primary">#7DB9EA</color>
</resources>
